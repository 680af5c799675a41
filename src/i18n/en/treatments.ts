export const treatments = {
  title: 'Treatments',
  treatment: 'Treatment',
  add: 'Add treatment',
  empty: 'Note a new medicine, injection, surgery or diet to see it beside your episodes',
  caution:
    'Treatments often begin during a bad spell, which may ease by itself. This chart can’t show whether one worked.',
  allTreatments: 'All treatments',
  kinds: {
    medicationChange: 'Medicine change',
    injection: 'Injection',
    surgery: 'Surgery',
    dietChange: 'Diet change',
  },
  form: {
    editTitle: 'Edit treatment',
    date: 'Date',
    kind: 'Kind',
    label: 'Description',
    placeholders: {
      medicationChange: 'Started a new medicine',
      injection: 'Injection, left ear',
      surgery: 'Name of the operation',
      dietChange: 'Started eating less salt',
    },
    labelRequired: 'Describe the treatment in a few words.',
    save: 'Save treatment',
    delete: 'Delete treatment',
    deleted: 'Treatment deleted',
  },
};
