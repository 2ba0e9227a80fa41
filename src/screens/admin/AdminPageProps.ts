export interface AdminPageProps {
  /** Undefined in the tablet layout, where the list of pages stays beside the page. */
  onBack?(): void;
}
