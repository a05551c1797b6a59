/** A null entry means that the user has not chosen that quantity. */
export interface MaterialInputs {
  fence: { panelWidthM: number } | null;
  fill: { depthM: number; bagVolumeM3: number | null } | null;
  cover: { wastePercent: number } | null;
  edging: { wastePercent: number } | null;
}
