ALTER TYPE notification_kind ADD VALUE 'sick_reported';
