import {HolidaysScreen} from './HolidaysScreen';

export const HOLIDAY_SCREENS = [{name: 'Holidays', getComponent: () => HolidaysScreen}];
