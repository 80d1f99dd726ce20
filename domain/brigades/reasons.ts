export type BrigadesReason = 'brigadeWeekPast' | 'brigadeWeekFull' | 'brigadeMemberInactive';
