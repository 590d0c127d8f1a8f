-- Counts the recent invite emails of one member or client.
CREATE INDEX ON notification (recipient_id, created_at) WHERE kind = 'invite';
