import type { Attachment } from '@varanda/api';
import { Column, ListGroup, ListRow } from '@varanda/ui';
import { isPdf } from './AttachmentField';
import { PhotoGrid } from './PhotoGrid';
import { useShareFile } from './transfers';

/** Photos open in the viewer; a PDF opens in the system's share sheet, which previews it. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const shareFile = useShareFile();
  const documents = attachments.filter(isPdf);
  return (
    <Column>
      <PhotoGrid photos={attachments.filter((file) => !isPdf(file))} />
      {documents.length > 0 && (
        <ListGroup>
          {documents.map(({ id, name, url }) => (
            <ListRow
              key={id}
              icon="document-text"
              title={name}
              subtitle="PDF"
              onPress={() => shareFile.mutate({ path: url, fileName: name })}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
