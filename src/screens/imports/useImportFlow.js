import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeError} from '../../services/api/describeError';
import {MAX_IMPORT_BYTES, useImportWrites} from '../../services/api/imports';
import {notifyProblem, notifySuccess} from '../../utils/notifications';

const FILE_TOO_LARGE = 'This file is larger than 10 MB. Split it into smaller files.';
const STALE_CHECK_CODES = ['import_invalid', 'import_has_duplicates'];

function describeFailure(error) {
  return error.code === 'file_too_large' ? FILE_TOO_LARGE : describeError(error);
}

/**
 * The state of one import. `step` is "file", "columns", "questions", "review", "saving" or "done",
 * and `result` is the server's answer for `file` as last checked.
 */
export function useImportFlow(collection) {
  const navigation = useNavigation();
  const {filePicker} = usePlatformAdapters();
  const {checkFile, importFile} = useImportWrites(collection);
  const [state, setState] = useState({step: 'file'});
  const {file, options, result} = state;
  const updateState = changes => setState(current => ({...current, ...changes}));

  const [runStep, isBusy] = useAsyncAction(
    performStep => {
      updateState({errorMessage: null});
      return performStep();
    },
    error => updateState({errorMessage: describeFailure(error)}),
  );

  async function pickFile() {
    const pickedFile = await filePicker.pickFile('spreadsheet');
    if (!pickedFile) {
      return;
    }
    if (pickedFile.size > MAX_IMPORT_BYTES) {
      updateState({errorMessage: FILE_TOO_LARGE});
      return;
    }
    const firstResult = await checkFile(pickedFile, {});
    const mapping = firstResult.columns.map(column => column.field);
    setState({
      step: 'columns',
      file: pickedFile,
      options: {mapping, defaults: {}},
      result: firstResult,
    });
  }

  async function reviewFile(newOptions) {
    const newResult = await checkFile(file, newOptions);
    const step = newResult.questions.length > 0 ? 'questions' : 'review';
    updateState({step, options: newOptions, result: newResult});
  }

  /** An import goes on after the user has left the screen, and then reports in a toast. */
  async function saveRows() {
    updateState({step: 'saving'});
    try {
      // Duplicates are skipped only once the user has been shown that there are some.
      const duplicates = result.duplicateCount > 0 ? (options.duplicates ?? 'skip') : undefined;
      updateState({step: 'done', result: await importFile(file, {...options, duplicates})});
      if (!navigation.isFocused()) {
        notifySuccess(`${file.name} has been imported`);
      }
    } catch (error) {
      if (!navigation.isFocused()) {
        notifyProblem(`${file.name}: ${describeFailure(error)}`);
        return;
      }
      updateState({step: 'review'});
      if (STALE_CHECK_CODES.includes(error.code)) {
        await reviewFile(options);
      }
      throw error;
    }
  }

  return {
    ...state,
    isBusy,
    hasChanges: Boolean(state.isEdited) && !['saving', 'done'].includes(state.step),
    changeOptions: changes => updateState({options: {...options, ...changes}, isEdited: true}),
    // The answers were about the columns as they were mapped.
    returnToColumns: () =>
      updateState({
        step: 'columns',
        options: {mapping: options.mapping, defaults: options.defaults},
        errorMessage: null,
      }),
    pickFile: () => runStep(pickFile),
    reviewFile: changes => runStep(() => reviewFile({...options, ...changes})),
    saveRows: () => runStep(saveRows),
  };
}
