import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {FigureStrip, SectionTitle} from '../../components';
import {listStatusFigures} from '../attendance/describeAttendance';

/** `counts` holds the number of people with each status today. */
function TeamAttendanceContent({counts}) {
  const navigation = useNavigation();
  const openRoster = status => navigation.navigate('Attendance', {view: 'team', status});
  const figures = listStatusFigures(counts).map(figure => ({
    ...figure,
    onPress: () => openRoster(figure.status),
  }));
  return (
    <View>
      <SectionTitle
        title="Team today"
        action={{label: 'View roster', onPress: () => openRoster()}}
      />
      <FigureStrip figures={figures} />
    </View>
  );
}

export const TeamAttendance = memo(TeamAttendanceContent);
