import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, IconAction, ListRow, PENDING_LABEL, StatusIndicator} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useUploadFraction} from '../../services/api/documents';
import {SPACING} from '../../theme';
import {joinDetails} from '../../utils/text';
import {describeExpiry} from './describeExpiry';
import {formatFileSize} from './documentFiles';
import {FileTypeIcon} from './FileTypeIcon';
import {getViewerParams} from './getViewerParams';
import {UploadProgress} from './UploadProgress';

function DocumentDetails({document, showsEmployee}) {
  const expiry = describeExpiry(document, useTenant().today);
  const uploadFraction = useUploadFraction(document.id);
  return (
    <>
      <AppText variant="detail" tone="secondary" numberOfLines={2}>
        {joinDetails(
          showsEmployee && document.employeeName,
          document.category,
          !showsEmployee && document.sizeBytes && formatFileSize(document.sizeBytes),
          document.isPending && uploadFraction === null && PENDING_LABEL,
        )}
      </AppText>
      {expiry && <StatusIndicator {...expiry} />}
      <UploadProgress fraction={uploadFraction} />
    </>
  );
}

/** The row opens the file, and the button beside it the details. */
function DocumentRowContent({document, showsEmployee = false}) {
  const navigation = useNavigation();
  const viewerParams = getViewerParams(document);
  const openDetails = () => navigation.navigate('DocumentDetail', {id: document.id});
  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          title={document.fileName}
          subtitle={<DocumentDetails document={document} showsEmployee={showsEmployee} />}
          leading={<FileTypeIcon mimeType={document.contentType} />}
          hasChevron={false}
          onPress={
            viewerParams ? () => navigation.navigate('FileViewer', viewerParams) : openDetails
          }
        />
      </View>
      <IconAction
        icon="information-outline"
        label={`Details of ${document.fileName}`}
        tone="secondary"
        onPress={openDetails}
      />
    </View>
  );
}

export const DocumentRow = memo(DocumentRowContent);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.tiny},
  file: {flex: 1, marginRight: -SPACING.medium},
});
