import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Course } from '../core/doses/course';
import { loadCourses } from '../db/courses';
import { useRuntime } from './hooks';
import { RECORDS, type Work } from './runtime';

/**
 * Reads records for a screen. `key` holds a name and every input of `work`. It reads again after each write
 * and at midnight, or, while the screen is out of view, when it comes back.
 */
export function useRecords<Result>(key: readonly unknown[], work: Work<Result>): UseQueryResult<Result> {
  const runtime = useRuntime();
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: [RECORDS, ...key],
    queryFn: () => runtime.read(work),
    placeholderData: keepPreviousData,
    subscribed,
  });
}

export function useCourses(): UseQueryResult<Course[]> {
  return useRecords(['courses'], loadCourses);
}

/** Reads one bundled content file. */
export function useContent<Content>(asset: number): UseQueryResult<Content> {
  const { assets } = useRuntime().services;
  return useQuery({
    queryKey: ['content', asset],
    queryFn: async (): Promise<Content> => JSON.parse(await assets.readText(asset)),
    structuralSharing: false,
  });
}
