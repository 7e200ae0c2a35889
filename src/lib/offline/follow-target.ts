import type {
  AlertMode,
  Category,
  CreatorSummary,
  ItemSummary,
  MyListEntry,
  TargetType,
} from '@/lib/api/generated';
import { CATEGORY_BY_CREATOR_KIND } from '@/lib/api/generated/constants.gen';

export type FollowTarget = ItemSummary | CreatorSummary;

export interface FollowOptions {
  isMuted: boolean;
  isPrivate: boolean;
  alertMode: AlertMode;
}

export function isItem(target: FollowTarget): target is ItemSummary {
  return 'lifecycle' in target;
}

export function getTargetType(target: FollowTarget): TargetType {
  return isItem(target) ? 'item' : 'creator';
}

export function getTargetName(target: FollowTarget): string {
  return 'name' in target ? target.name : target.title;
}

export function getListCategory(target: FollowTarget): Category {
  return isItem(target) ? target.category : CATEGORY_BY_CREATOR_KIND[target.kind];
}

export function getEntryTarget(entry: MyListEntry): FollowTarget {
  return entry.targetType === 'item' ? entry.item : entry.creator;
}
