import { joinShop, REPLICATION_SETTING, signInToJoin, type SignInInput } from '@pos/database';
import type { ShopListing } from '@pos/domain';
import { useState } from 'react';
import { useAction, useDeviceContext, useSetting } from '../../../data';

/** Signs in and downloads a shop. The download starts by itself when there is no shop to choose. */
export function useJoinShop() {
  const context = useDeviceContext();
  const interruptedShopId = useSetting(REPLICATION_SETTING)?.shopId;
  const [shops, setShops] = useState<ShopListing[] | null>(null);
  const [recordCount, setRecordCount] = useState(0);
  const onRecordsPulled = (pulledCount: number) => setRecordCount((count) => count + pulledCount);
  const join = useAction((shopId: string) => joinShop(context, shopId, { onRecordsPulled }), { isErrorInline: true });

  function showShops(listedShops: ShopListing[]) {
    setShops(listedShops);
    const shopId = interruptedShopId ?? (listedShops.length === 1 ? listedShops[0]?.id : undefined);
    if (shopId) join.run(shopId);
  }
  const signIn = useAction((input: SignInInput) => signInToJoin(context, input), {
    isErrorInline: true,
    onSuccess: showShops,
  });
  const reload = useAction(() => context.replicationService.listShops(), { onSuccess: showShops });

  return { interruptedShopId, shops, recordCount, join, signIn, reload, clearShops: () => setShops(null) };
}
