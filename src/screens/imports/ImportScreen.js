import {DiscardGuard, NoAccessState, Page} from '../../components';
import {canImport, IMPORTABLE_COLLECTIONS} from '../../config/imports';
import {useTenant} from '../../context/TenantContext';
import {ColumnsStep} from './ColumnsStep';
import {DoneStep} from './DoneStep';
import {FileStep} from './FileStep';
import {QuestionsStep} from './QuestionsStep';
import {ReviewStep} from './ReviewStep';
import {SavingStep} from './SavingStep';
import {useImportFlow} from './useImportFlow';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  review: ReviewStep,
  saving: SavingStep,
  done: DoneStep,
};

export function ImportScreen({route}) {
  const {collection} = route.params;
  const tenantContext = useTenant();
  const flow = useImportFlow(collection);
  const Step = STEP_COMPONENTS[flow.step];

  if (!canImport(tenantContext, collection)) {
    return (
      <Page title="Import">
        <NoAccessState />
      </Page>
    );
  }
  return (
    <>
      <Step flow={flow} collection={collection} definition={IMPORTABLE_COLLECTIONS[collection]} />
      <DiscardGuard hasChanges={flow.hasChanges} />
    </>
  );
}
