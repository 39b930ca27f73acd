import { formatRate } from '@maplehound/rules/format';
import { walkRate, withFee } from '@maplehound/rules/prices';
import { WALK_DURATIONS } from '@maplehound/rules/schemas/booking';
import { TilesField } from '../../components/forms/TilesField';

export function WalkDurationField({ form, city }) {
  const options = WALK_DURATIONS.map((minutes) => {
    const rateCents = walkRate(city, minutes);
    return {
      value: minutes,
      icon: 'timer-outline',
      title: `${minutes} minutes`,
      detail: `${formatRate(rateCents)} · ${formatRate(withFee(rateCents))} with fee`,
    };
  });
  return <TilesField form={form} name="durationMinutes" title="For how long?" options={options} />;
}
