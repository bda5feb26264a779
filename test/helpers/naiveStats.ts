// An in-memory calculation of every stats figure that shares no code with StatsService.

const KEY_LENGTHS = {day: 10, month: 7, year: 4};

function sumCounts(records) {
  return records.reduce((sum, record) => sum + record.count, 0);
}

function selectRecords(records, filter, datePrefix = '') {
  const categoryId = filter.type === 'category' ? filter.categoryId : null;
  return records.filter(
    (record) =>
      record.deletedAt === null &&
      record.date.startsWith(datePrefix) &&
      (filter.type === 'all' || record.categoryId === categoryId),
  );
}

function listSortedDates(records) {
  return [...new Set(records.map((record) => record.date))].sort();
}

function listDays(start, end) {
  const days = [];
  for (let time = Date.parse(start); time <= Date.parse(end); time += 86_400_000) {
    days.push(new Date(time).toISOString().slice(0, 10));
  }
  return days;
}

function sumByKey(records, days, unit) {
  const photoCounts = new Map(days.map((day) => [day.slice(0, KEY_LENGTHS[unit]), 0]));
  for (const record of records) {
    const key = record.date.slice(0, KEY_LENGTHS[unit]);
    photoCounts.set(key, photoCounts.get(key) + record.count);
  }
  return [...photoCounts].map(([key, photoCount]) => ({key, photoCount}));
}

function computeRanking(performers, records) {
  const totalCount = BigInt(sumCounts(records));
  const totals = [...Map.groupBy(records, (record) => record.performerId)].map(([performerId, ownRecords]) => {
    const {name, group, color} = performers.find((performer) => performer.id === performerId);
    return {
      performerId,
      name,
      group,
      color,
      photoCount: sumCounts(ownRecords),
      lastDate: listSortedDates(ownRecords).at(-1),
    };
  });
  return totals
    .sort(
      (left, right) =>
        right.photoCount - left.photoCount ||
        right.lastDate.localeCompare(left.lastDate) ||
        left.name.localeCompare(right.name),
    )
    .map((total) => ({
      ...total,
      rank: 1 + totals.filter((other) => other.photoCount > total.photoCount).length,
      // Rounds half up in integer arithmetic.
      sharePercent: Number((BigInt(total.photoCount) * 2000n + totalCount) / (2n * totalCount)) / 10,
    }));
}

export function computePeriodStats({performers, records}, period, filter, unit) {
  const datePrefix = String(period.date ?? period.month ?? period.year ?? '');
  const selected = selectRecords(records, filter, datePrefix);
  const dates = listSortedDates(selected);
  const year = datePrefix.slice(0, 4);
  const days =
    period.type === 'allTime'
      ? listDays(dates[0], dates.at(-1))
      : listDays(`${year}-01-01`, `${year}-12-31`).filter((day) => day.startsWith(datePrefix));
  return {
    photoCount: sumCounts(selected),
    eventDayCount: dates.length,
    recordRange: dates.length === 0 ? null : {start: dates[0], end: dates.at(-1)},
    buckets: sumByKey(selected, days, unit),
    ranking: computeRanking(performers, selected),
  };
}

export function computePerformerStats(records, performerId, filter, today) {
  const selected = selectRecords(records, filter).filter((record) => record.performerId === performerId);
  const dates = listSortedDates(selected);
  const elevenMonthsAgo = new Date(Date.UTC(today.slice(0, 4), today.slice(5, 7) - 12)).toISOString().slice(0, 10);
  const chartDates = [elevenMonthsAgo, today, ...dates].sort();
  return {
    allTimeCount: sumCounts(selected),
    currentYearCount: sumCounts(selectRecords(selected, filter, today.slice(0, 4))),
    currentMonthCount: sumCounts(selectRecords(selected, filter, today.slice(0, 7))),
    firstDate: dates[0] ?? null,
    monthBuckets: sumByKey(selected, listDays(chartDates[0], chartDates.at(-1)), 'month'),
  };
}
