-- The geocoder's data. These tables belong to no company, and tidyshift_company has no privileges on them.
-- The importer derives each id from the row's identifying values, and builds the keys as a lookup does.

CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE address_city (
  id uuid PRIMARY KEY,
  -- Empty if the source has only a postcode.
  name text NOT NULL,
  district text NOT NULL,
  region text NOT NULL
);

-- A city is found by each form of its name and by each of its postcodes.
CREATE TABLE address_city_key (
  key text NOT NULL,
  city_id uuid NOT NULL REFERENCES address_city,
  PRIMARY KEY (key, city_id)
);

-- A street has one row per postcode.
CREATE TABLE address_street (
  id uuid PRIMARY KEY,
  city_id uuid NOT NULL REFERENCES address_city,
  name text NOT NULL,
  postcode text NOT NULL,
  name_key text NOT NULL,
  search_text text NOT NULL
);
CREATE INDEX ON address_street (name_key, city_id);
-- With fastupdate, every search after an import would scan the pending list until the next vacuum.
CREATE INDEX ON address_street USING gin (city_id, search_text gin_trgm_ops) WITH (fastupdate = off);

-- A house number has one row per position, because sources list entrances and units separately.
CREATE TABLE address_house (
  street_id uuid NOT NULL REFERENCES address_street,
  import_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  number text NOT NULL,
  number_key text NOT NULL,
  PRIMARY KEY (street_id, number_key, lat, lng)
);
