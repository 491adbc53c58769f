import {useState} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {ActionButton, AppText, FallbackPage, MessageState, Page} from '../../components';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDownloadedFile} from '../../services/api/hooks/useDownloadedFile';
import {SPACING} from '../../theme';

const MAX_ZOOM_SCALE = 5;

function FileContent({file, mimeType}) {
  const {PdfView} = usePlatformAdapters().fileViewer;
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (hasFailed) {
    return (
      <MessageState
        icon="file-eye-outline"
        title="Can't show this file here"
        message="Save or share it to open it in another app."
      />
    );
  }
  if (mimeType === 'application/pdf') {
    return <PdfView uri={file.uri} onError={handleError} style={styles.fill} />;
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
      <Image
        alt={file.name}
        aria-label={file.name}
        source={{uri: file.uri}}
        resizeMode="contain"
        resizeMethod="resize"
        onError={handleError}
        style={styles.fill}
      />
    </ScrollView>
  );
}

/** Downloads and shows the PDF or image of `route.params`: `{title, path, fileName, mimeType}`. */
export function FileViewerScreen({route}) {
  const {title, path, fileName, mimeType} = route.params;
  const {fileSharing} = usePlatformAdapters();
  const download = useDownloadedFile({path, fileName});
  const file = download.data;
  const [shareFile] = useAsyncAction(() => fileSharing.shareFile(file));

  if (download.status === 'loading') {
    return (
      <Page title={title}>
        <View style={styles.progress}>
          <ActivityIndicator aria-label="Loading" />
          <AppText tone="secondary">Downloading…</AppText>
        </View>
      </Page>
    );
  }
  if (!file) {
    return <FallbackPage title={title} query={download} />;
  }
  return (
    <Page
      title={title}
      footer={
        <ActionButton
          label="Save or share"
          icon="tray-arrow-down"
          variant="secondary"
          onPress={shareFile}
        />
      }>
      <FileContent file={file} mimeType={mimeType} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.medium},
});
