import { isWalk } from '@maplehound/rules/bookingStates';
import { dogNames, formatMoment } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { SERVICES, bookingPeriod } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { useDogs } from '../../hooks/dogs';
import { layout } from '../../styles/layout';
import { appendZoneLabel } from '../../utils/localTime';
import { PriceRows } from '../bookings/PriceRows';
import { CardField } from './CardField';

function formatRefundPolicy(quote, now) {
  if (now < Date.parse(quote.fullRefundEnds))
    return `Full refund before ${formatMoment(quote.fullRefundEnds)} Half after that.`;
  return 'Cancel for free until it’s confirmed. It starts within 48 hours, so half is refunded after that.';
}

/** `sitter` is undefined for a walk. */
export function ReviewStep({ form, quote, sitter }) {
  const now = useNow();
  const { data: allDogs = [] } = useDogs();
  const dogs = allDogs.filter((dog) => form.getValues('dogIds').includes(dog.id));
  const title = isWalk(quote)
    ? `${quote.durationMinutes} minute walk`
    : `${SERVICES[quote.serviceType].label} with ${firstName(sitter.name)}`;
  const chargeCondition = isWalk(quote) ? 'when we match a walker' : `if ${firstName(sitter.name)} accepts`;

  return (
    <>
      <Card style={layout.row}>
        {sitter ? <Avatar photo={sitter.photo} name={sitter.name} /> : <Avatar photo={dogs[0]?.photo} />}
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="quiet">{appendZoneLabel(bookingPeriod(quote), quote.start, quote.city)}</Text>
          <IconText icon="paw">{dogNames(dogs)}</IconText>
        </View>
      </Card>
      <Card>
        <PriceRows booking={quote} />
      </Card>
      <CardField form={form} />
      <Card>
        <IconText large icon="lock-outline">
          We hold this amount now and charge it only {chargeCondition}.
        </IconText>
        <IconText large icon="calendar-remove-outline">
          {formatRefundPolicy(quote, now)}
        </IconText>
        <IconText large icon="shield-check-outline">
          Pet insurance and 24/7 support included.
        </IconText>
      </Card>
    </>
  );
}
