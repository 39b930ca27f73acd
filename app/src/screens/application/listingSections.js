import { AboutFields } from './AboutFields';
import { AddressFields } from './AddressFields';
import { HomeFields } from './HomeFields';
import { PhotoFields } from './PhotoFields';
import { ServiceFields } from './ServiceFields';

/** Each is a wizard step (`label`) and an editor screen (`title`). `Fields` takes `{ form, city, uploads }`. */
export const LISTING_SECTIONS = [
  {
    id: 'about',
    label: 'Profile',
    title: 'About you',
    detail: 'Your bio and the care you give',
    icon: 'account-outline',
    fields: ['bio', 'careDescription'],
    Fields: AboutFields,
  },
  {
    id: 'photos',
    label: 'Photos',
    title: 'Photos',
    detail: 'Your cover and gallery',
    icon: 'image-multiple-outline',
    fields: ['photos'],
    Fields: PhotoFields,
  },
  {
    id: 'home',
    label: 'Home',
    title: 'Home details',
    detail: 'Yard, pets and weight limit',
    icon: 'home-outline',
    fields: ['homeType', 'hasYard', 'otherPets', 'maxDogWeightKg'],
    Fields: HomeFields,
  },
  {
    id: 'address',
    label: 'Address',
    title: 'Address and city',
    detail: 'Where you live, and your map pin',
    icon: 'map-marker-outline',
    fields: ['address', 'city', 'postalCode', 'position'],
    Fields: AddressFields,
  },
  {
    id: 'services',
    label: 'Services',
    title: 'Services and rates',
    detail: 'What you offer, and for how much',
    icon: 'tag-outline',
    fields: ['offers'],
    Fields: ServiceFields,
  },
];
