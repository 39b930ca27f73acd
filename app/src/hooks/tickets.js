import { createEmergencyTicket } from '../api/tickets';
import { useApiMutation } from './server';

export const useCreateEmergencyTicket = () =>
  useApiMutation('alert us, or phone us now', createEmergencyTicket);
