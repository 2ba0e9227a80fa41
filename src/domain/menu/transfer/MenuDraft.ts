import {groupBy, isEqual} from '../../collections';
import {tagRecords} from '../../tagRecords';
import {normalizeText} from '../../text';
import type {TypedRecord} from '../../types';
import {getNextSortOrder} from '../sortOrders';
import {getSkipReason} from './cells';
import type {Menu, MenuRow, SkippedRow} from './types';

interface NamedRecord {
  id: string;
  name: string;
}

/** Records of one type with pending edits, indexed by name. An edit never renames a record. */
class DraftTable<Entry extends NamedRecord> {
  private readonly originalsById: Map<string, Entry>;
  private readonly recordsById: Map<string, Entry>;
  private readonly recordsByName: Map<string, Entry[]>;

  constructor(records: Entry[]) {
    this.originalsById = new Map(records.map(record => [record.id, record]));
    this.recordsById = new Map(this.originalsById);
    this.recordsByName = groupBy(records, ({name}) => normalizeText(name));
  }

  /** Ignores case, accents and spacing. */
  listByName(name: string): Entry[] {
    return this.recordsByName.get(normalizeText(name)) ?? [];
  }

  putRecord(record: Entry): Entry {
    const matches = this.listByName(record.name);
    const index = matches.findIndex(({id}) => id === record.id);
    matches[index < 0 ? matches.length : index] = record;
    this.recordsByName.set(normalizeText(record.name), matches);
    this.recordsById.set(record.id, record);
    return record;
  }

  listRecords(): Entry[] {
    return [...this.recordsById.values()];
  }

  listModified(): Entry[] {
    return this.listRecords().filter(
      record => !isEqual(record, this.originalsById.get(record.id)),
    );
  }
}

/** A menu to which an import's rows are being applied. */
export class MenuDraft {
  readonly categories;
  readonly items;
  readonly groups;
  readonly recipes;
  /** The record or option to which each row was applied. */
  readonly recordIdsByRow = new Map<MenuRow, string>();
  readonly skipped: SkippedRow[] = [];
  private nextSortOrder: number;

  constructor({categories, items, groups, recipes}: Menu) {
    this.categories = new DraftTable(categories);
    this.items = new DraftTable(items);
    this.groups = new DraftTable(groups);
    this.recipes = new DraftTable(recipes);
    this.nextSortOrder = getNextSortOrder([...categories, ...items, ...groups]);
  }

  /** Returns a sort order after all others, so new records keep the file's order. */
  allocateSortOrder(): number {
    return this.nextSortOrder++;
  }

  /** `apply` returns the row's record, or throws RowError to skip the row. */
  applyRow(row: MenuRow, apply: () => {id: string}): void {
    try {
      this.recordIdsByRow.set(row, apply().id);
    } catch (error) {
      this.skipRows([row], getSkipReason(error));
    }
  }

  skipRows(rows: MenuRow[], reason: string): void {
    for (const row of rows) {
      this.recordIdsByRow.delete(row);
      this.skipped.push({...row, reason});
    }
  }

  getMenu(): Menu {
    return {
      categories: this.categories.listRecords(),
      items: this.items.listRecords(),
      groups: this.groups.listRecords(),
      recipes: this.recipes.listRecords(),
    };
  }

  listModifiedRecords(): TypedRecord[] {
    return [
      ...tagRecords('recipe', this.recipes.listModified()),
      ...tagRecords('category', this.categories.listModified()),
      ...tagRecords('menuItem', this.items.listModified()),
      ...tagRecords('modifierGroup', this.groups.listModified()),
    ];
  }
}
