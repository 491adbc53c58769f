import Share from 'react-native-share';

/** Shares a file from `downloadFile`. On Android only the cache directory is shareable. */
async function shareFile({uri, mimeType}) {
  await Share.open({url: uri, type: mimeType, failOnCancel: false});
}

async function shareText(text) {
  await Share.open({message: text, failOnCancel: false});
}

export const fileSharing = {shareFile, shareText};
