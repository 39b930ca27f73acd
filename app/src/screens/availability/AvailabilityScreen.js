import { WalkHoursEditor } from './WalkHoursEditor';

export const AvailabilityScreen = () => <WalkHoursEditor title="Availability" />;
