import type { Attachment, Photo } from '@varanda/api';
import { Column, ListGroup, ListRow } from '@varanda/ui';
import { isPdf } from './AttachmentField';
import { PhotoGrid } from './PhotoGrid';
import { useShareFile } from './transfers';

function listPagePreviews({ id, url, previewCount }: Attachment): Photo[] {
  return Array.from({ length: previewCount }, (_, index) => {
    const pageUrl = `${url}&page=${index + 1}`;
    return { id: `${id}.${index + 1}`, url: pageUrl, thumbnailUrl: pageUrl };
  });
}

/** Photos and a PDF's first pages open in the viewer. The PDF itself opens in the share sheet. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const shareFile = useShareFile();
  const documents = attachments.filter(isPdf);
  return (
    <Column>
      <PhotoGrid photos={attachments.filter((file) => !isPdf(file))} />
      {documents.map((file) => (
        <PhotoGrid key={file.id} photos={listPagePreviews(file)} />
      ))}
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
