const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

export function formatDecimal(value) {
  return NUMBER_FORMAT.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

export function formatMinutes(minutes) {
  return `${formatDecimal(minutes)} min`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
