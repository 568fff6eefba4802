import { router } from 'expo-router';

export function openSession(id: string): void {
  router.push({ pathname: '/session/[id]', params: { id } });
}
