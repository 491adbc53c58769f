import {HolidayListScreen} from './HolidayListScreen';

export const HOLIDAY_SCREENS = [{name: 'Holidays', component: HolidayListScreen}];
