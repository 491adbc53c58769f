import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {RecordList} from '../../components';
import {LeaveDecisionSheet} from './LeaveDecisionSheet';
import {LeaveRow} from './LeaveRow';

/**
 * Several people's requests. With `isQueue` all are pending, and one that the member may decide opens
 * the decision sheet. Further props go to RecordList.
 */
export function RequestList({isQueue = false, ...listProps}) {
  const navigation = useNavigation();
  const [decidingId, setDecidingId] = useState(null);

  function openRequest({id, canReject}) {
    if (isQueue && canReject) {
      setDecidingId(id);
    } else {
      navigation.navigate('LeaveDetail', {id});
    }
  }

  return (
    <>
      <RecordList
        {...listProps}
        renderRow={request => (
          <LeaveRow
            request={request}
            variant={isQueue ? 'queue' : 'full'}
            onPress={() => openRequest(request)}
          />
        )}
      />
      {decidingId && (
        <LeaveDecisionSheet requestId={decidingId} onClose={() => setDecidingId(null)} />
      )}
    </>
  );
}
