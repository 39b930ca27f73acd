import { countOf } from '@maplehound/rules/format';
import { DAY } from '@maplehound/rules/time';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { LabelledText } from '../../components/LabelledText';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { formatDogSummary } from '../dogs/formatDogSummary';

const AVERAGE_MONTH_MS = (365.25 / 12) * DAY;

function formatAgeAndSex({ birthDate, sex, fixed }, now) {
  const months = Math.max(1, Math.floor((now - Date.parse(birthDate)) / AVERAGE_MONTH_MS));
  const age = months < 12 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year');
  const fixedLabel = sex === 'female' ? 'spayed' : 'neutered';
  return `${age} old, ${sex}, ${fixed ? fixedLabel : `not ${fixedLabel}`}`;
}

export function DogsCard({ booking }) {
  const now = useNow();
  return (
    <Card title={booking.dogs.length === 1 ? 'Dog' : 'Dogs'}>
      {booking.dogs.map((dog, index) => (
        <Fragment key={dog.id}>
          {index > 0 && <View style={layout.divider} />}
          <View style={layout.row}>
            <Avatar photo={dog.photo} />
            <View style={layout.fill}>
              <Text variant="strong">
                {dog.name} · {formatDogSummary(dog)}
              </Text>
              {dog.birthDate && <Text variant="quiet">{formatAgeAndSex(dog, now)}</Text>}
            </View>
          </View>
          <LabelledText label="Temperament" text={dog.notes} />
          <LabelledText label="Medical notes" text={dog.medicalNotes} />
        </Fragment>
      ))}
      <LabelledText label="Notes for this booking" text={booking.notes} />
    </Card>
  );
}
