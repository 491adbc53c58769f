import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionButton, AppText, ButtonRow, ConfirmSheet, EmployeeSheet} from '../../components';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {useAssetWrites} from '../../services/api/assets';
import {useEmployeeNamesQuery} from '../../services/api/directory';
import {notifyError, notifyWriteOutcome} from '../../utils/notifications';

function getAssignBlockReason(asset) {
  if (asset.assignedEmployeeId) {
    return `${asset.assignedEmployeeName} has to return it first.`;
  }
  return asset.condition === 'retired' ? "A retired asset can't be assigned." : null;
}

/** The footer that assigns an asset and records its return. */
export function HolderActions({asset}) {
  const {assignAsset, returnAsset} = useAssetWrites();
  const [isAssigning, setIsAssigning] = useState(false);
  // The sheet keeps the holder whom the user saw, so that the server can refuse an outdated return.
  const [assetToReturn, setAssetToReturn] = useState(null);
  const writeBlockReason = useWriteBlockReason();
  const assignBlockReason = writeBlockReason ?? getAssignBlockReason(asset);
  // Caches the names of EmployeeSheet, so that assigning works offline.
  useEmployeeNamesQuery({isTerminated: false});

  function assignToEmployee({value, label}) {
    assignAsset(asset, {employeeId: value, employeeName: label}).then(
      outcome => notifyWriteOutcome(outcome, 'Asset assigned'),
      notifyError,
    );
  }

  async function recordReturn() {
    notifyWriteOutcome(await returnAsset(assetToReturn), 'Asset returned');
  }

  return (
    <>
      {Boolean(assignBlockReason) && (
        <AppText variant="detail" tone="secondary" style={styles.reason}>
          {assignBlockReason}
        </AppText>
      )}
      <ButtonRow>
        <ActionButton
          label="Assign"
          isDisabled={Boolean(assignBlockReason)}
          onPress={() => setIsAssigning(true)}
        />
        {Boolean(asset.assignedEmployeeId) && (
          <ActionButton
            label="Return"
            isDisabled={Boolean(writeBlockReason)}
            onPress={() => setAssetToReturn(asset)}
          />
        )}
      </ButtonRow>
      {isAssigning && (
        <EmployeeSheet
          title="Assign to"
          onSelect={assignToEmployee}
          onClose={() => setIsAssigning(false)}
        />
      )}
      {assetToReturn && (
        <ConfirmSheet
          title="Record the return?"
          message={`${assetToReturn.assignedEmployeeName} will no longer hold ${asset.name}.`}
          confirmLabel="Record return"
          isDestructive={false}
          onConfirm={recordReturn}
          onClose={() => setAssetToReturn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({reason: {textAlign: 'center'}});
