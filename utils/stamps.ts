export { randomUUID as newId } from 'expo-crypto';

export function nowStamp(): string {
  return new Date().toISOString();
}
