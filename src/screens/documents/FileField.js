import {useEffect, useEffectEvent} from 'react';
import {AppText, FieldFrame, Glyph, ListRow, Surface, Touchable, useField} from '../../components';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAwaitedUploadFraction} from '../../services/api/documents';
import {createStylesHook, RADII, SPACING} from '../../theme';
import {notifyProblem} from '../../utils/notifications';
import {describeFile, findFileProblem, MAX_FILE_MEGABYTES} from './documentFiles';
import {FileTypeIcon} from './FileTypeIcon';
import {UploadProgress} from './UploadProgress';

/** Picks the `file` to upload. The form's field `name` holds its URI, and shows why it is refused. */
export function FileField({form, name, file, onPick}) {
  const styles = useStyles();
  const {filePicker, fileStorage} = usePlatformAdapters();
  const uploadFraction = useAwaitedUploadFraction();
  const {onChange, errorMessage} = useField({
    form,
    name,
    isRequired: true,
    validate: () => findFileProblem(file),
  });
  // Shown as soon as the file is picked, before the form is submitted.
  const problem = file && findFileProblem(file);

  const [pickFile] = useAsyncAction(
    async () => {
      const pickedFile = await filePicker.pickFile('document');
      if (pickedFile) {
        onPick(pickedFile);
      }
    },
    () => notifyProblem("That file couldn't be opened. Save it to your phone and try again."),
  );

  // Runs after the render in which `validate` has the new file.
  const storeUri = useEffectEvent(onChange);
  useEffect(() => {
    if (file) {
      storeUri(file.uri);
    }
  }, [file]);

  // The queue keeps a copy of its own. The system evicts a cached file that cannot be deleted now.
  useEffect(
    () => () => {
      if (file) {
        fileStorage.deleteFile(file).catch(() => {});
      }
    },
    [file, fileStorage],
  );

  return (
    <FieldFrame label="File" errorMessage={problem ?? errorMessage}>
      {file ? (
        <Surface style={Boolean(problem ?? errorMessage) && styles.invalid}>
          <ListRow
            title={file.name}
            subtitle={describeFile(file.mimeType, file.size)}
            leading={<FileTypeIcon mimeType={file.mimeType} />}
            trailing={
              <AppText variant="label" tone="accent">
                Change
              </AppText>
            }
            hasChevron={false}
            isDisabled={form.isSubmitting}
            onPress={pickFile}
          />
        </Surface>
      ) : (
        <Touchable
          onPress={() => pickFile()}
          style={[styles.placeholder, Boolean(errorMessage) && styles.invalid]}>
          <Glyph name="tray-arrow-up" size={26} tone="accent" />
          <AppText variant="emphasis" tone="accent">
            Choose a file
          </AppText>
          <AppText variant="detail" tone="secondary">
            PDF or image, up to {MAX_FILE_MEGABYTES} MB
          </AppText>
        </Touchable>
      )}
      <UploadProgress fraction={uploadFraction} />
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  placeholder: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.section,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlOutline,
    borderRadius: RADII.surface,
    backgroundColor: palette.card,
  },
  invalid: {borderColor: palette.tones.danger.marker},
}));
