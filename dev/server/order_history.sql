-- See order_history.py. Each order is a taxable item with a spread at 150, and an exempt one at 250.
CREATE TEMPORARY SEQUENCE next_revision START %(first_revision)s;

CREATE TEMPORARY TABLE history_day AS
SELECT business_date, (business_date + time '06:00') AT TIME ZONE %(time_zone)s AS opened_at
FROM
  generate_series(0, %(day_count)s - 1) AS day_index,
  LATERAL (SELECT %(start_date)s + day_index AS business_date) AS derived;

CREATE TEMPORARY TABLE menu AS
SELECT array_agg(id) AS item_ids, array_agg(id) FILTER (WHERE baked_product) AS baked_item_ids
FROM catalog_menuitem
WHERE store_id = %(store_id)s;

CREATE TEMPORARY TABLE sale AS
SELECT
  gen_random_uuid() AS id,
  gen_random_uuid() AS line_id,
  gen_random_uuid() AS payment_id,
  md5('staff')::uuid AS staff_id,
  md5('device')::uuid AS device_id,
  number,
  business_date,
  nextval('next_revision') AS revision,
  item_id,
  baked_item_id,
  price_cents,
  round((price_cents + 150) * 0.08875)::integer AS tax_cents,
  CASE mod(number, 3) WHEN 0 THEN 'cash' ELSE 'card' END AS method,
  opened_at + interval '9 hours' * number / %(orders_per_day)s AS paid_at
FROM history_day, (
  SELECT
    number,
    250 + 25 * mod(number, 30) AS price_cents,
    item_ids[1 + mod(number, cardinality(item_ids))] AS item_id,
    baked_item_ids[1 + mod(number, cardinality(baked_item_ids))] AS baked_item_id
  FROM menu, generate_series(1, %(orders_per_day)s) AS number
  ORDER BY number
) AS daily_sale
ORDER BY business_date, number;

INSERT INTO orders_order (
  id, store_id, revision, updated_at, number, business_date, paid_date, type, state, kitchen_state,
  tax_rate_pct, subtotal_cents, discount_cents, tax_cents, total_cents, lines_updated_at,
  allergies, edit_ids, review_flags, created_by, created_at, customer_name, customer_phone
)
SELECT
  id, %(store_id)s, revision, paid_at, number, business_date, business_date,
  CASE mod(number, 4) WHEN 0 THEN 'dine_in' ELSE 'takeout' END, 'completed', 'unsent',
  8.875, price_cents + 400, 0, tax_cents, price_cents + 400 + tax_cents, paid_at,
  '{}', '{}', '{}', staff_id, paid_at,
  CASE mod(number, 3) WHEN 0 THEN 'Customer ' || left(md5(number::text), 6) END,
  CASE mod(number, 30) WHEN 0 THEN '718 555 ' || lpad(number::text, 4, '0') END
FROM sale;

INSERT INTO sync_changelogentry (
  store_id, change_id, device_id, record_type, record_id, staff_id, timestamp, received_at,
  rejection_reason, rejected_record
)
SELECT %(store_id)s, gen_random_uuid(), device_id, 'order', id, staff_id, paid_at, paid_at, '', ''
FROM sale;

INSERT INTO orders_orderline (
  order_id, qty, discount_cents,
  id, position, item_id, name_snapshot, unit_price_cents, modifiers, tax_class, tax_cents
)
SELECT sale.id, 1, 0, line.*
FROM sale, LATERAL (
  VALUES
    (
      line_id, 0, item_id, 'Sandwich ' || price_cents, price_cents,
      jsonb_build_array(jsonb_build_object(
        'option_id', md5('option')::uuid, 'name', 'Cream cheese', 'price_delta_cents', 150,
        'is_preparation', true, 'stock_item_id', NULL
      )),
      'taxable_if_prepared', tax_cents
    ),
    (gen_random_uuid(), 1, baked_item_id, 'Plain bagel', 250, '[]', 'exempt', 0)
) AS line;

INSERT INTO orders_payment (
  id, store_id, order_id, position, method, status, amount_cents, tip_cents, tendered_cents,
  business_date, staff_id, device_id, created_at
)
SELECT
  payment_id, %(store_id)s, id, 0, method, 'captured', price_cents + 400 + tax_cents,
  CASE method WHEN 'card' THEN 100 ELSE 0 END, CASE method WHEN 'cash' THEN 2000 END,
  business_date, staff_id, device_id, paid_at
FROM sale;

INSERT INTO orders_orderevent (id, order_id, position, from_state, to_state, staff_id, at)
SELECT
  gen_random_uuid(), id, position, from_state, to_state, staff_id,
  paid_at + interval '4 minutes' * position
FROM sale, (
  VALUES (0, 'open', 'paid'), (1, 'paid', 'ready'), (2, 'ready', 'completed')
) AS event (position, from_state, to_state);

INSERT INTO orders_refund (
  id, order_id, payment_id, position, kind, method, status, amount_cents, tax_cents, tip_cents,
  store_id, lines, reason, business_date, staff_id, approved_by_id, device_id, created_at
)
SELECT
  gen_random_uuid(), id, payment_id, 0, 'sale', method, 'completed',
  price_cents + 150 + tax_cents, tax_cents, 0,
  %(store_id)s, jsonb_build_array(jsonb_build_object('line_id', line_id, 'qty', 1)), 'Wrong item',
  business_date, staff_id, staff_id, device_id, paid_at + interval '10 minutes'
FROM sale
WHERE mod(number, 100) = 0;

-- Each baked item is baked once a day, and two pieces are lost.
INSERT INTO production_bakebatch (
  id, store_id, revision, updated_at, item_id, qty, lost_qty, state, business_date, staff_id,
  boil_seconds, oven_minutes, created_at, done_at
)
SELECT
  gen_random_uuid(), %(store_id)s, nextval('next_revision'), opened_at, item_id, 200, 2, 'done',
  business_date, md5('staff')::uuid, 60, 18, opened_at, opened_at
FROM history_day, menu, unnest(baked_item_ids) AS item_id;

-- One shift a day for each 10 items, so that shifts scale with the store's size.
INSERT INTO shifts_timeentry (
  id, store_id, revision, updated_at, staff_id, business_date, clock_in_at, clock_out_at
)
SELECT
  gen_random_uuid(), %(store_id)s, nextval('next_revision'), opened_at,
  md5('staff' || staff_number)::uuid, business_date, opened_at, opened_at + interval '8 hours'
FROM history_day, menu, generate_series(1, cardinality(item_ids) / 10) AS staff_number;

DROP TABLE sale;
