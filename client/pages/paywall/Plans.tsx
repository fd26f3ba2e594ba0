import { PRODUCT_IDS, type ProductId } from '@algebra-photo-solver/api';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Choice } from '../../components/Choice';
import type { Product } from '../../services/billing.types';
import { space, type } from '../../theme';

const PLANS = {
  [PRODUCT_IDS.monthly]: { name: 'Monthly', period: 'a month' },
  [PRODUCT_IDS.yearly]: { name: 'Yearly', period: 'a year' },
};

interface Props {
  products: readonly Product[];
  chosen: ProductId;
  onChoose: (id: ProductId) => void;
}

export function Plans({ products, chosen, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {products.map(({ id, price }) => {
        const { name, period } = PLANS[id];
        return (
          <Choice
            key={id}
            label={`${name}, ${price} ${period}`}
            chosen={id === chosen}
            onChoose={() => onChoose(id)}
          >
            <View style={styles.plan}>
              <Text style={type.label}>{name}</Text>
              <Text style={type.caption}>
                <Text style={type.heading}>{price}</Text> {period}
              </Text>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
