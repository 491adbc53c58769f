import {
  CustomerField,
  CustomFieldInputs,
  DueDateField,
  FallbackPage,
  FormPage,
  NoteField,
  SegmentField,
  TextInputField,
} from '../../components';
import {PROJECT_STATUSES} from '../../config/projectStatuses';
import {useTenant} from '../../context/TenantContext';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useAccountNamePrediction} from '../../services/api/accounts';
import {useProjectQuery, useProjectWrites} from '../../services/api/projects';
import {getFormLabels} from '../../utils/formLabels';
import {listOptions} from '../../utils/options';
import {ProjectMembersField} from './ProjectMembersField';

function ProjectForm({project, accountId = null, onSaved}) {
  const {userId} = useTenant();
  const {createProject, updateProject} = useProjectWrites();
  const predictNames = useAccountNamePrediction();
  const {title, submitLabel, successMessage} = getFormLabels('project', project);
  const form = useRecordForm({
    collection: 'projects',
    record: project,
    schemaName: 'ProjectCreate',
    defaultValues: {
      name: project?.name ?? '',
      accountId: project ? project.accountId : accountId,
      status: project?.status ?? 'planned',
      dueDate: project?.dueDate ?? null,
      memberIds: project?.memberIds ?? [userId],
      description: project?.description ?? '',
    },
    saveValues: (values, changedValues) =>
      project
        ? updateProject(project, changedValues, predictNames(changedValues))
        : createProject(values, predictNames(values)),
    successMessage,
    onSaved,
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField form={form} name="name" label="Name" autoFocus={!project} />
      <CustomerField form={form} noneLabel="No customer" initialText={project?.accountName} />
      <SegmentField
        form={form}
        name="status"
        label="Status"
        options={listOptions(PROJECT_STATUSES)}
      />
      <DueDateField form={form} />
      <ProjectMembersField form={form} />
      <NoteField form={form} name="description" label="Description" />
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}

/** Edits the project of `route.params.id`, or creates one, for the customer of `route.params.accountId`. */
export function ProjectFormScreen({navigation, route}) {
  const {id, accountId} = route.params ?? {};
  const query = useProjectQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit project" query={query} />;
  }
  return (
    <ProjectForm project={query.data} accountId={accountId} onSaved={() => navigation.goBack()} />
  );
}
