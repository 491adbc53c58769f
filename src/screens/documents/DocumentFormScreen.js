import {useState} from 'react';
import {
  DateField,
  EmployeeSheet,
  FallbackPage,
  FormPage,
  SheetField,
  SuggestionField,
  TextInputField,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {
  EXPIRY_WARNING_DAY_COUNT,
  useDocumentQuery,
  useDocumentSuggestionsQuery,
  useDocumentWrites,
} from '../../services/api/documents';
import {listDistinctLabels} from '../../utils/labels';
import {findFileNameProblem} from './documentFiles';
import {FileField} from './FileField';

const STARTER_CATEGORIES = ['Contract', 'Identification', 'Certificate'];

function NameField({form}) {
  return <TextInputField form={form} name="fileName" label="Name" validate={findFileNameProblem} />;
}

function CategoryAndExpiryFields({form}) {
  const usedCategories = useDocumentSuggestionsQuery().data?.categories ?? [];
  return (
    <>
      <SuggestionField
        form={form}
        name="category"
        label="Category"
        placeholder="Such as Contract"
        suggestions={listDistinctLabels([...usedCategories, ...STARTER_CATEGORIES])}
      />
      <DateField
        form={form}
        name="expiresOn"
        label="Expiry date"
        placeholder="Doesn't expire"
        hint={`It shows under “Needs renewing” ${EXPIRY_WARNING_DAY_COUNT} days before.`}
        isClearable
      />
    </>
  );
}

function UploadForm({employeeId, employeeName: initialEmployeeName, onSaved}) {
  const {employeeId: ownEmployeeId, getScope} = useTenant();
  const {uploadDocument} = useDocumentWrites();
  const [file, setFile] = useState(null);
  const [employeeName, setEmployeeName] = useState(initialEmployeeName);
  const hasFullScope = getScope('documents') === 'all';
  const form = useApiForm({
    schemaName: 'DocumentUpdate',
    defaultValues: {
      fileUri: '',
      fileName: '',
      employeeId: hasFullScope ? (employeeId ?? null) : ownEmployeeId,
      category: '',
      expiresOn: null,
    },
    saveValues: ({fileUri, ...body}) => uploadDocument(body, {file, employeeName}),
    errorFields: {file_too_large: 'fileUri', unsupported_file_type: 'fileUri'},
    successMessage: 'Document added',
    onSaved,
  });

  function selectFile(pickedFile) {
    setFile(pickedFile);
    form.setValue('fileName', pickedFile.name);
  }

  return (
    <FormPage form={form} title="New document" submit={{label: 'Upload'}}>
      <FileField form={form} name="fileUri" file={file} onPick={selectFile} />
      {file && <NameField form={form} />}
      {hasFullScope && (
        <SheetField
          form={form}
          name="employeeId"
          label="Employee"
          Sheet={EmployeeSheet}
          initialText={
            employeeName ?? (employeeId && employeeId === ownEmployeeId ? 'Me' : undefined)
          }
          onSelect={option => setEmployeeName(option.label)}
          isRequired
        />
      )}
      <CategoryAndExpiryFields form={form} />
    </FormPage>
  );
}

function EditForm({document, onSaved}) {
  const {updateDocument} = useDocumentWrites();
  const {fileName, category, expiresOn} = document;
  const form = useApiForm({
    schemaName: 'DocumentUpdate',
    defaultValues: {fileName, category, expiresOn},
    saveValues: (_, changedValues) => updateDocument(document, changedValues),
    successMessage: 'Document saved',
    onSaved,
  });
  return (
    <FormPage form={form} title="Edit document" submit={{label: 'Save document'}}>
      <NameField form={form} />
      <CategoryAndExpiryFields form={form} />
    </FormPage>
  );
}

/** Edits the document of `route.params.id`. Without it, uploads one for `{employeeId?, employeeName?}`. */
export function DocumentFormScreen({navigation, route}) {
  const {id, employeeId, employeeName} = route.params ?? {};
  const query = useDocumentQuery(id);
  const closeForm = () => navigation.goBack();
  if (!id) {
    return <UploadForm employeeId={employeeId} employeeName={employeeName} onSaved={closeForm} />;
  }
  if (!query.data) {
    return <FallbackPage title="Edit document" query={query} />;
  }
  return <EditForm document={query.data} onSaved={closeForm} />;
}
