import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, InitialsAvatar, ListRow, PENDING_LABEL, StatusIndicator} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {isFollowUpDue} from '../../services/api/leadRules';
import {formatAmount} from '../../utils/amounts';
import {joinDetails} from '../../utils/text';
import {getFollowUpBadge} from './getFollowUpBadge';

function LeadRowContent({lead}) {
  const navigation = useNavigation();
  const {tenant, today} = useTenant();
  const details = joinDetails(lead.company, lead.isPending && PENDING_LABEL);
  const followUp = isFollowUpDue(lead, today) && getFollowUpBadge(lead, today);
  return (
    <ListRow
      title={lead.name}
      subtitle={
        <>
          {Boolean(details) && (
            <AppText variant="detail" tone="secondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          {followUp && (
            <AppText variant="badge" tone={followUp.tone}>
              {followUp.label}
            </AppText>
          )}
        </>
      }
      leading={<InitialsAvatar name={lead.name} />}
      trailing={
        <View style={styles.markers}>
          {Boolean(lead.value) && (
            <AppText variant="emphasis">
              {formatAmount(lead.value, tenant, {isRounded: true})}
            </AppText>
          )}
          <StatusIndicator {...LEAD_STATUSES[lead.status]} />
        </View>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('LeadDetail', {id: lead.id})}
    />
  );
}

export const LeadRow = memo(LeadRowContent);

const styles = StyleSheet.create({markers: {alignItems: 'flex-end'}});
