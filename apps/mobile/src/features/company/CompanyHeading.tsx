import { ListRow } from '@varanda/ui';
import { t } from './messages';

export function CompanyHeading({ name, taxId }: { name: string; taxId: string }) {
  return <ListRow icon="business" tone="info" title={name} subtitle={t('taxIdValue', { taxId })} />;
}
