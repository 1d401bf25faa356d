-- Sold units stay on the shelf until they ship, and a count has to allow for them.
ALTER TYPE movement_kind ADD VALUE 'unsell';
ALTER TYPE movement_kind ADD VALUE 'dispatch';
ALTER TYPE movement_kind ADD VALUE 'unpack';
ALTER TYPE movement_kind ADD VALUE 'return';

ALTER TABLE products
  ADD stock_to_ship integer NOT NULL DEFAULT 0 CHECK (stock_to_ship >= 0);
ALTER TABLE stock_movements ADD to_ship_delta integer NOT NULL DEFAULT 0;

WITH waiting AS (
  UPDATE stock_movements m SET to_ship_delta = -on_hand_delta
  FROM orders o WHERE o.id = m.order_id AND o.status = 'paid' AND m.kind = 'sell'
  RETURNING product_id, to_ship_delta
)
UPDATE products SET stock_to_ship = units
FROM (SELECT product_id, sum(to_ship_delta) AS units FROM waiting GROUP BY 1) sold
WHERE id = product_id;
