import type {BrandBlock, BrandProfile} from '../../types/model';
import {createId} from '../domain/createId';
import {saveSingleton, type StoreContext} from './storeContext';

export type ProfileFields = Omit<BrandProfile, 'id' | 'updatedAt'>;
export type BlockFields = Pick<
  BrandBlock,
  'text' | 'position' | 'frequency' | 'enabled'
>;

/** Each action returns false when its record is read-only. */
export interface BrandActions {
  saveProfile(fields: ProfileFields): boolean;
  addBlock(fields: BlockFields): boolean;
  updateBlock(blockId: string, changes: Partial<BlockFields>): boolean;
  deleteBlock(blockId: string): boolean;
}

export function createBrandActions(context: StoreContext): BrandActions {
  const {getState} = context.store;
  return {
    saveProfile: fields =>
      saveSingleton(context, 'profile', {
        ...fields,
        id: getState().profile?.id ?? createId(),
        updatedAt: new Date().toISOString(),
      }),

    addBlock: fields =>
      saveSingleton(context, 'blocks', [
        ...getState().blocks,
        {
          ...fields,
          id: createId(),
          useCounter: 0,
          createdAt: new Date().toISOString(),
        },
      ]),

    updateBlock: (blockId, changes) =>
      saveSingleton(
        context,
        'blocks',
        getState().blocks.map(block =>
          block.id === blockId ? {...block, ...changes} : block,
        ),
      ),

    deleteBlock: blockId =>
      saveSingleton(
        context,
        'blocks',
        getState().blocks.filter(block => block.id !== blockId),
      ),
  };
}
