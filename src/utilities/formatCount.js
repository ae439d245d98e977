/** `formatCount(1, 'photo')` is "1 photo"; `formatCount(1200, 'photo')` is "1,200 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
