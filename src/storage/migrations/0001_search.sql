create virtual table search_words using fts5(
  words, content='', columnsize=0, tokenize='ascii', prefix='3 4 5'
);
insert into search_words (search_words, rank) values ('secure-delete', 1);
create virtual table search_words_sorted using fts5vocab(search_words, instance);
