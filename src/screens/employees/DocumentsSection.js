import {useNavigation} from '@react-navigation/native';
import {ActionRow, ListRow, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {getExpiryStatus, useDocumentsQuery} from '../../services/api/documents';
import {DocumentRow} from '../documents/DocumentRow';
import {SectionFallback} from './SectionFallback';

const MIN_SHOWN_DOCUMENT_COUNT = 3;

/** Lists every flagged document, which the order by expiry date puts first, and at least a few in all. */
export function DocumentsSection({employee}) {
  const navigation = useNavigation();
  const {hasPermission, today} = useTenant();
  const list = useDocumentsQuery({employeeId: employee.id, sort: 'expiresOn'});
  if (!list.data && list.status !== 'offline') {
    return <SectionFallback title="Documents" query={list} />;
  }

  const params = {employeeId: employee.id, employeeName: employee.fullName};
  const shownDocuments = (list.data ?? []).filter(
    (document, index) =>
      index < MIN_SHOWN_DOCUMENT_COUNT || getExpiryStatus(document, today) !== 'valid',
  );

  return (
    <RowGroup
      title="Documents"
      action={
        shownDocuments.length > 0 && {
          label: 'See all',
          accessibilityLabel: 'See all documents',
          onPress: () => navigation.push('Documents', params),
        }
      }>
      {shownDocuments.map(document => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {shownDocuments.length === 0 && (
        <ListRow
          titleTone="muted"
          title={list.data ? 'No documents yet' : 'Not available offline'}
        />
      )}
      {hasPermission('documents:create') && (
        <ActionRow
          label="New document"
          icon="plus"
          onPress={() => navigation.navigate('DocumentForm', params)}
        />
      )}
    </RowGroup>
  );
}
