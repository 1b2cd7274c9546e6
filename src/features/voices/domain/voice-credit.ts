export const VOICE_CREDIT =
  'Voices synthesized with CMU Flite (Carnegie Mellon University), Festival (University of Edinburgh) and the CMU ARCTIC SLT HTS voice (Carnegie Mellon University, Nagoya Institute of Technology, Tokyo Institute of Technology). Audio modified.';
