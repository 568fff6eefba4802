import { router } from 'expo-router';

export function openSession(id: string): void {
  router.navigate({ pathname: '/session/[id]', params: { id } });
}
