import { dogNames } from '@maplehound/rules/format';
import { SERVICES, STATUSES, bookingPeriod } from '@maplehound/rules/words';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceTile } from '../../components/ChoiceTile';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

const NO_BOOKING_OPTION = { id: null, icon: 'help-circle-outline', title: 'Not about a booking' };
// Shown for a selected booking while `bookings` is loading or offline.
const UNLOADED_OPTION = { icon: 'calendar-heart', title: 'The booking you were viewing' };

const toOption = (booking) => ({
  id: booking.id,
  icon: SERVICES[booking.serviceType].icon,
  title: `${SERVICES[booking.serviceType].label} for ${dogNames(booking.dogs)}`,
  detail: `${STATUSES[booking.status].label} · ${bookingPeriod(booking)}`,
});

/** Shows the booking `selectedId`, and opens a Sheet of `bookings`. `isOptional` adds an option with a null id. */
export function BookingPicker({ bookings = [], selectedId, onSelect, isOptional }) {
  const [isOpen, setIsOpen] = useState(false);
  const options = [...(isOptional ? [NO_BOOKING_OPTION] : []), ...bookings.map(toOption)];
  const selectedOption = options.find(({ id }) => id === selectedId) ?? UNLOADED_OPTION;
  const canChange = options.some(({ id }) => id !== selectedId);

  function selectOption(id) {
    onSelect(id);
    setIsOpen(false);
  }

  return (
    <>
      <Card onPress={canChange ? () => setIsOpen(true) : undefined} style={layout.row}>
        <IconBadge square icon={selectedOption.icon} />
        <View style={layout.fill}>
          <Text variant="strong">{selectedOption.title}</Text>
          {selectedOption.detail && <Text variant="quiet">{selectedOption.detail}</Text>}
        </View>
        {canChange && (
          <Text variant="label" colour={colours.primary}>
            Change
          </Text>
        )}
      </Card>
      {isOpen && (
        <Sheet title="Which booking?" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Booking" style={layout.stack}>
            {options.map(({ id, icon, title, detail }) => (
              <ChoiceTile
                key={id}
                leading={<IconBadge square icon={icon} />}
                title={title}
                detail={detail}
                selected={id === selectedId}
                onPress={() => selectOption(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
