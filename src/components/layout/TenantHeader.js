import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTenant} from '../../context/TenantContext';
import {useProfile} from '../../context/UserSessionContext';
import {listSearchableModules} from '../../services/api/search';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme';
import {formatCount} from '../../utils/text';
import {AppText} from '../AppText';
import {Glyph} from '../Glyph';
import {IconAction} from '../IconAction';
import {InitialsAvatar} from '../InitialsAvatar';
import {ToneBadge} from '../ToneBadge';
import {Touchable} from '../Touchable';
import {HEADER_HEIGHT} from './TitleHeader';

/** The top bar of a tab. It names the tenant, and opens the Tenant Picker and Search. */
export function TenantHeader() {
  const navigation = useNavigation();
  const tenantContext = useTenant();
  const {tenant} = tenantContext;
  const {invites} = useProfile();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${tenant.name}, switch organisation`}
        onPress={() => navigation.navigate('TenantPicker')}
        style={styles.tenant}>
        <InitialsAvatar name={tenant.name} size={32} isSquare />
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {tenant.name}
        </AppText>
        <Glyph name="unfold-more-horizontal" size={20} />
        {invites.length > 0 && (
          <ToneBadge label={formatCount(invites.length, 'invite')} tone="accent" />
        )}
      </Touchable>
      {listSearchableModules(tenantContext).length > 0 && (
        <IconAction icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.tiny,
  },
  tenant: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.control,
  },
  name: {flexShrink: 1},
});
