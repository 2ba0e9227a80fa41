import {SectionTile} from './SectionTile';

export function ReportsTile() {
  return (
    <SectionTile
      section="Reports"
      icon="bar-chart"
      summary="Sales, cash and waste"
    />
  );
}
