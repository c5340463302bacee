import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useReleaseSeriesMutation, useSeriesPreviewQuery } from '../../queries/series';

const DEFAULT_WEEK_COUNT = 4;

export type SeriesChoice = ReturnType<typeof useSeriesChoice>;

/** weekCount is null for a single booking. */
export function useSeriesChoice(
  holdId: string,
  weekCount: number | null,
  setWeekCount: (weekCount: number | null) => void,
) {
  const debouncedWeekCount = useDebouncedValue(weekCount) ?? weekCount;
  const previewQuery = useSeriesPreviewQuery(holdId, weekCount && debouncedWeekCount);
  const { mutate: releaseSeries } = useReleaseSeriesMutation(holdId);
  const preview = weekCount === null ? undefined : previewQuery.data;
  const isPreviewCurrent =
    previewQuery.isSuccess && !previewQuery.isFetching && preview?.weeks.length === weekCount;

  function setIsRepeating(isRepeating: boolean) {
    setWeekCount(isRepeating ? DEFAULT_WEEK_COUNT : null);
    if (!isRepeating) {
      releaseSeries();
    }
  }

  return {
    weekCount,
    setWeekCount,
    setIsRepeating,
    previewQuery,
    preview,
    /** Whether the dates on screen are those of weekCount. */
    canConfirm: weekCount === null || isPreviewCurrent,
    laterStarts: (preview?.weeks.slice(1) ?? [])
      .filter((week) => !week.conflict)
      .map((week) => week.start),
  };
}
