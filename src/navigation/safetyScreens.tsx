import { ReportScreen } from '../screens/safety/ReportScreen';
import { Stack } from './Stack';

export type SafetyParams = { Report: { tripId: string } };

export const safetyScreens = <Stack.Screen name="Report" component={ReportScreen} />;
