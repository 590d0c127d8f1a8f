ALTER TABLE company
  -- Both are copied from the subscription, and are NULL without one.
  ADD plan_renews_at timestamptz,
  ADD plan_ends_at timestamptz,
  -- Each request to the payment provider takes a number first, so that a slow response cannot overwrite a newer one.
  ADD plan_requested_version integer NOT NULL DEFAULT 0,
  ADD plan_applied_version integer NOT NULL DEFAULT 0;

CREATE TABLE stripe_customer (
  company_id uuid PRIMARY KEY REFERENCES company,
  customer_id text NOT NULL UNIQUE
);
CALL enable_company_isolation('stripe_customer');
