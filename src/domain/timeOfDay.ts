import { lightFormat } from 'date-fns/lightFormat';

export function formatTimeOfDay(date: Date, clock24h: boolean): string {
  return lightFormat(date, clock24h ? 'HH:mm' : 'h:mm');
}
