import {
  FallbackPage,
  IdentityHeader,
  MemberName,
  Page,
  PendingNote,
  RecordActions,
  RowGroup,
  ScrollBody,
  StatusIndicator,
  ValueRow,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDocumentQuery, useDocumentWrites, useUploadFraction} from '../../services/api/documents';
import {formatCalendarDate, getTenantDate} from '../../utils/dates';
import {describeExpiry} from './describeExpiry';
import {describeFile} from './documentFiles';
import {FileTypeIcon} from './FileTypeIcon';
import {getViewerParams} from './getViewerParams';
import {UploadProgress} from './UploadProgress';

export function DocumentDetailScreen({navigation, route}) {
  const {id} = route.params;
  const {hasPermission, tenant, today} = useTenant();
  const query = useDocumentQuery(id);
  const uploadFraction = useUploadFraction(id);
  const {deleteDocument} = useDocumentWrites();
  const document = query.data;

  if (!document) {
    return <FallbackPage title="Document" query={query} />;
  }

  const expiry = describeExpiry(document, today);
  const viewerParams = getViewerParams(document);
  const openEmployee = () => navigation.navigate('EmployeeDetail', {id: document.employeeId});

  return (
    <Page
      title="Document"
      actions={
        <RecordActions
          recordId={id}
          recordName={document.fileName}
          formRoute="DocumentForm"
          canEdit={hasPermission('documents:edit')}
          canDelete={hasPermission('documents:delete')}
          deletion={{
            noun: 'document',
            message: "The file will be deleted for everyone. This can't be undone.",
            deleteRecord: () => deleteDocument(document),
          }}
        />
      }
      footer={
        <WriteButton
          label="Open file"
          isOnlineOnly
          allowsExpiredPlan
          disabledReason={viewerParams ? undefined : 'You can open it once it has uploaded.'}
          onPress={() => navigation.navigate('FileViewer', viewerParams)}
        />
      }>
      <ScrollBody onRefresh={query.refetch}>
        <IdentityHeader
          name={document.fileName}
          subtitle={describeFile(document.contentType, document.sizeBytes)}
          picture={<FileTypeIcon mimeType={document.contentType} size={64} />}>
          {expiry && <StatusIndicator {...expiry} />}
        </IdentityHeader>
        {uploadFraction === null && <PendingNote record={document} />}
        <UploadProgress fraction={uploadFraction} />
        <RowGroup>
          <ValueRow
            label="Employee"
            value={document.employeeName}
            placeholder="You"
            onPress={hasPermission('employees:view') ? openEmployee : undefined}
          />
          <ValueRow label="Category" value={document.category} />
          <ValueRow
            label="Expiry date"
            value={document.expiresOn && formatCalendarDate(document.expiresOn)}
          />
          <ValueRow
            label="Added"
            value={formatCalendarDate(getTenantDate(tenant, document.createdAt))}
          />
          <ValueRow label="Added by">
            <MemberName userId={document.uploadedBy} />
          </ValueRow>
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
