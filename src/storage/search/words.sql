create virtual table search_words using fts5(words, content='', tokenize='ascii', prefix='1 2 3');
insert into search_words (search_words, rank) values ('secure-delete', 1);
