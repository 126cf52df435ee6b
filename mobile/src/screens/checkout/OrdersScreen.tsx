import { useNavigation } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { FlatList, StyleSheet } from 'react-native'

import EmptyState from '@/components/EmptyState'
import Screen, { useListContentStyle } from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import OrderCard from '@/screens/checkout/OrderCard'
import { ORDER_LIST_KEY } from '@/screens/checkout/queryKeys'
import QueryPlaceholder from '@/screens/checkout/QueryPlaceholder'
import StaleBanner from '@/screens/checkout/StaleBanner'
import { listOrders } from '@/services/orderService'
import { spacing } from '@/theme/metrics'
import { useIsOnline } from '@/utils/connectivity'

const CARD_HEIGHT = 168

const OrdersScreen = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const listContentStyle = useListContentStyle()
  const isOnline = useIsOnline()
  const client = useApiClient()
  const { account } = useAccount()
  const query = useInfiniteQuery({
    queryKey: ORDER_LIST_KEY,
    queryFn: ({ pageParam }) => listOrders(client, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: account !== null,
  })
  const refreshControl = useRefreshControl(query.refetch)
  const title = translate('checkout.history.title')
  const orders = query.data?.pages.flatMap((page) => page.items)

  if (!orders) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} skeletonHeights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]} />
      </Screen>
    )
  }

  const openCatalog = () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage()
    }
  }

  return (
    <Screen title={title} isScrollable={false}>
      <FlatList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        contentContainerStyle={[listContentStyle, styles.list]}
        ListHeaderComponent={
          query.isError || !isOnline ? (
            <StaleBanner hasRequestFailed={query.isError} onRetry={query.refetch} />
          ) : null
        }
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[CARD_HEIGHT]} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="receipt-text-outline"
            title={translate('checkout.history.emptyTitle')}
            message={translate('checkout.history.emptyMessage')}
            action={{ label: translate('catalog.openCatalog'), onPress: openCatalog }}
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
})

export default OrdersScreen
