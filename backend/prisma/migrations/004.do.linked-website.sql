-- A website's committed units count as to ship until it completes the order.
ALTER TABLE reservations ADD to_ship boolean NOT NULL DEFAULT false;

CREATE TABLE websites (
  shop_id uuid PRIMARY KEY REFERENCES shops,
  address text NOT NULL,
  last_called_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TYPE website_item_state AS ENUM ('waiting', 'apart', 'linked');
CREATE TYPE website_item_problem AS ENUM
  ('unclear', 'no_price', 'no_name', 'count_differs', 'uncounted');

CREATE TABLE website_items (
  shop_id uuid NOT NULL REFERENCES websites ON DELETE CASCADE,
  id text NOT NULL,
  sku text NOT NULL,
  name text NOT NULL,
  variant text,
  price_minor integer,
  image_url text,
  stock integer,
  published boolean NOT NULL,
  state website_item_state NOT NULL,
  problem website_item_problem,
  candidates uuid[] NOT NULL,
  product_id uuid REFERENCES products ON DELETE CASCADE,
  counted_at timestamptz(3),
  PRIMARY KEY (shop_id, id),
  CHECK (state <> 'linked' OR product_id IS NOT NULL)
);
CREATE INDEX website_items_by_product ON website_items (product_id);
CREATE INDEX website_items_unsettled ON website_items (shop_id)
  WHERE state = 'waiting' OR problem IS NOT NULL;

CREATE TABLE website_orders (
  shop_id uuid NOT NULL REFERENCES websites ON DELETE CASCADE,
  id text NOT NULL,
  number text NOT NULL,
  reservation_id uuid REFERENCES reservations,
  as_of double precision NOT NULL DEFAULT 0,
  stock_reduced boolean NOT NULL DEFAULT false,
  open boolean NOT NULL DEFAULT false,
  short jsonb NOT NULL DEFAULT '[]',
  short_at timestamptz(3),
  heard_at timestamptz(3),
  PRIMARY KEY (shop_id, id)
);
CREATE INDEX website_orders_open ON website_orders (shop_id) WHERE open;
CREATE INDEX website_orders_short ON website_orders (shop_id)
  WHERE short_at IS NOT NULL;
