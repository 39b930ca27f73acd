import BigNumber from 'bignumber.js';
import * as yup from 'yup';
import { cents, choice, latitude, line, longitude, typedString } from './fields.js';

export const PROVINCES = ['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT'];

const TAX_HELP = 'Enter the tax as a percentage from 1 to 30, such as 13 or 14.975.';
const OUTSIDE_CANADA = 'That is outside Canada.';

export const percentToRate = (percent) => new BigNumber(percent).shiftedBy(-2).toFixed();
export const rateToPercent = (rate) => new BigNumber(rate).shiftedBy(2).toFixed();

const walkPrice = () => cents({ min: 500, max: 50_000 }).required('Enter a price.');

export const cityTermsSchema = yup.object({
  walksEnabled: yup.boolean().default(false),
  shortWalkCents: walkPrice(),
  longWalkCents: walkPrice(),
  taxName: line('The tax name', 20).required('Enter the tax’s name, such as HST.'),
  // The floor of 1 catches "0.13" typed for 13%.
  taxPercent: typedString((typed) => typed.replace(/ ?%$/, '').trim().replace(',', '.'))
    .required(TAX_HELP)
    .test(
      'percent',
      TAX_HELP,
      (percent) => /^\d{1,2}(\.\d{1,3})?$/.test(percent) && percent >= 1 && percent <= 30,
    ),
});

export const newCitySchema = cityTermsSchema.shape({
  city: line('The name', 60).required('Enter the city’s name.'),
  province: choice(PROVINCES, 'Choose a province or territory.'),
  lat: latitude().required('Enter the latitude.').min(41, OUTSIDE_CANADA).max(84, OUTSIDE_CANADA),
  lng: longitude()
    .required('Enter the longitude.')
    .min(-142, OUTSIDE_CANADA)
    .max(-52, `${OUTSIDE_CANADA} Longitudes here are negative.`),
  timeZone: line('The time zone', 60).required('Choose a time zone.'),
});
