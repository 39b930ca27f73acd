import * as yup from 'yup';
import { calendarDate, choice, id, line, text, weightKg } from './fields.js';

export const dogSchema = yup.object({
  name: line('The name', 40).required('Enter your dog’s name.'),
  breed: line('The breed', 60).required('Enter a breed, or “Mixed”.'),
  birthDate: calendarDate().required('Choose a birth date. Your best guess is fine.'),
  weightKg: weightKg().required('Enter your dog’s weight.'),
  sex: choice(['female', 'male'], 'Choose female or male.'),
  fixed: yup.boolean().required('Say whether your dog is spayed or neutered.'),
  notes: text('Temperament notes', 1000).default(''),
  medicalNotes: text('Medical notes', 1000).default(''),
  photoId: id().nullable().default(null),
});
