import type {ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Row} from '../../../components/layout';
import {useIsWide} from '../../../hooks/useIsWide';
import {type TileSection, useTileLayout} from '../useTileLayout';
import {AdminTile} from './AdminTile';
import {BakeTile} from './BakeTile';
import {DoughTile} from './DoughTile';
import {OrdersTile} from './OrdersTile';
import {RegisterTile} from './RegisterTile';
import {ReportsTile} from './ReportsTile';

const SECTION_TILES: Record<TileSection, ComponentType> = {
  Register: RegisterTile,
  Orders: OrdersTile,
  Bake: BakeTile,
  Dough: DoughTile,
  Reports: ReportsTile,
  Admin: AdminTile,
};

export function SectionTiles() {
  const isWide = useIsWide();
  const {rows} = useTileLayout();
  return rows.map(sections => (
    <Row
      key={sections[0]}
      gap={isWide ? 'lg' : 'md'}
      align="stretch"
      style={
        isWide && (rows.length > 1 || sections.length === 1) && styles.grow
      }>
      {sections.map(section => {
        const Tile = SECTION_TILES[section];
        return (
          <Column key={section} fill>
            <Tile />
          </Column>
        );
      })}
    </Row>
  ));
}

const styles = StyleSheet.create({grow: {flexGrow: 1}});
