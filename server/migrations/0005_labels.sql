-- A label is free text that groups records, such as a category. Labels with the same key are one label.
create function app.build_label_key(label text) returns text
language plpgsql immutable parallel safe as $$
begin
  return lower(normalize(label) collate "und-x-icu");
end
$$;
